import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GAP, STATUS_PILLS_HEIGHT } from '../../constants/tokens';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { BackButton } from '../common/BackButton';
import { Callout } from '../common/Callout';

const WIDEST = 860;
const WIDEST_WITH_COLUMNS = 1400;

/** Whether the screen, at the system's text size, has room for things side by side. */
export const isWide = ({ width, textScale }) => width / textScale >= 560;

/** Ends whatever scrolls on a page, so that its last row clears the status pills. */
export const PAGE_END = { paddingBottom: STATUS_PILLS_HEIGHT };

const useStyles = themedStyles((theme) => {
  const wide = isWide(theme);
  const column = {
    width: '100%',
    maxWidth: WIDEST,
    alignSelf: 'center',
    paddingHorizontal: wide ? GAP.large : GAP.base,
  };
  return {
    page: { flex: 1, backgroundColor: theme.palette.page },
    head: { ...column, paddingVertical: GAP.base, gap: GAP.medium },
    bar: { flexDirection: 'row', alignItems: 'center', gap: GAP.base },
    title: { flex: 1 },
    action: { marginLeft: 'auto', flexShrink: 1 },
    body: { ...column, flexGrow: 1, gap: GAP.base },
    fixed: { flex: 1 },
    withColumns: { maxWidth: WIDEST_WITH_COLUMNS },
  };
});

/**
 * The frame of an operator's screen. Back, the title, the main `action` and a failed save's
 * `notice` stay above the keyboard while the rest scrolls. A `fixed` page brings its own list.
 */
export function Page({ title, onBack, action, notice, fixed, hasColumns, children }) {
  const styles = useStyles();
  const isTitleInBar = isWide(useTheme()) || !onBack;
  const width = hasColumns && styles.withColumns;
  const heading = title && (
    <AppText as="title" heading={1} numberOfLines={2} style={isTitleInBar && styles.title}>
      {title}
    </AppText>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.fixed}>
        <View style={[styles.head, width]}>
          <View style={styles.bar}>
            {onBack && <BackButton pill={false} onPress={onBack} />}
            {isTitleInBar && heading}
            <View style={styles.action}>{action}</View>
          </View>
          {notice && <Callout tone="danger" text={notice} />}
        </View>
        {fixed ? (
          <View style={[styles.body, width, styles.fixed]}>
            {!isTitleInBar && heading}
            {children}
          </View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, width, PAGE_END]}
          >
            {!isTitleInBar && heading}
            {children}
          </ScrollView>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

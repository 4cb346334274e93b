import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GAP, PILL_ROOM } from '../../constants/tokens';
import { stylesFromLook, useLook } from '../../hooks/useLook';
import { BackButton } from '../common/BackButton';
import { Callout } from '../common/Callout';
import { Words } from '../common/Words';

const WIDEST = 860;

/** Whether the screen, at the system's text size, has room for things side by side. */
export const isRoomy = ({ width, textScale }) => width / textScale >= 560;

const useStyles = stylesFromLook((look) => {
  const roomy = isRoomy(look);
  const column = {
    width: '100%',
    maxWidth: WIDEST,
    alignSelf: 'center',
    paddingHorizontal: roomy ? GAP.wide : GAP.base,
  };
  return {
    page: { flex: 1, backgroundColor: look.palette.page },
    head: { ...column, paddingVertical: GAP.base, gap: GAP.snug },
    bar: { flexDirection: 'row', alignItems: 'center', gap: GAP.base },
    title: { flex: 1 },
    action: { marginLeft: 'auto', flexShrink: 1 },
    body: { ...column, flexGrow: 1, gap: GAP.base, paddingBottom: PILL_ROOM },
    fixed: { flex: 1 },
  };
});

/**
 * The frame of an operator's screen. Back, the title, the main `action` and a failed save's
 * `notice` stay above the keyboard while the rest scrolls. A `fixed` page brings its own list.
 */
export function Page({ title, onBack, action, notice, fixed, children }) {
  const styles = useStyles();
  const isTitleInBar = isRoomy(useLook()) || !onBack;
  const heading = title && (
    <Words as="title" heading={1} numberOfLines={2} style={isTitleInBar && styles.title}>
      {title}
    </Words>
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.fixed}>
        <View style={styles.head}>
          <View style={styles.bar}>
            {onBack && <BackButton pill={false} onPress={onBack} />}
            {isTitleInBar && heading}
            <View style={styles.action}>{action}</View>
          </View>
          {notice && <Callout tone="danger" text={notice} />}
        </View>
        {fixed ? (
          <View style={[styles.body, styles.fixed]}>
            {!isTitleInBar && heading}
            {children}
          </View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {!isTitleInBar && heading}
            {children}
          </ScrollView>
        )}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

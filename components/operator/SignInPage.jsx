import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { GAP } from '../../constants/tokens';
import { selectIsKiosk } from '../../redux/slices/lock';
import { AppAvatar } from '../common/AppAvatar';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Panel } from '../common/Panel';
import { LanguageSwitch } from './LanguageButtons';
import { Page } from './Page';

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 460, margin: 'auto', gap: GAP.medium },
  logo: { alignSelf: 'center' },
  panel: { padding: GAP.large, gap: GAP.base, marginTop: GAP.medium },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  other: { paddingHorizontal: GAP.base },
});

/** One step of signing in: the children are its field, and `others` the props of the buttons below it. */
export function SignInPage({ title, intro, form, submitLabel, others = [], onBack, children }) {
  // A kiosk's sign-in is in the language that was chosen on welcome.
  const isKiosk = useSelector(selectIsKiosk);
  return (
    <Page onBack={onBack}>
      <View style={styles.column}>
        <AppAvatar icon="leaf" size={72} style={styles.logo} />
        <AppText as="title" heading={1} centred>
          {title}
        </AppText>
        <AppText soft centred>
          {intro}
        </AppText>
        <Panel style={styles.panel}>
          {children}
          <Button label={submitLabel} busy={form.busy} onPress={form.submit} />
        </Panel>
        <View style={styles.others}>
          {others.filter(Boolean).map((other) => (
            <Button key={other.label} variant="bare" {...other} style={styles.other} />
          ))}
        </View>
        {!isKiosk && <LanguageSwitch />}
      </View>
    </Page>
  );
}

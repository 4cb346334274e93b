import { Text } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { AppText, textStyleOf } from '../common/AppText';
import { Callout } from '../common/Callout';
import { Panel } from '../common/Panel';

const useStyles = themedStyles((theme) => ({
  // One text holds both sizes, so that it is read as "4 visits left". Each line finds its own height.
  phrase: { ...textStyleOf('subheading', theme), lineHeight: undefined },
  count: { color: theme.palette.brand },
  notice: { marginTop: theme.scale(6) },
}));

export function BalancePanel({ count, unit, expiry, notice, style }) {
  const styles = useStyles();
  return (
    <Panel style={style}>
      <Text allowFontScaling={false} style={styles.phrase}>
        <AppText as="bigNumber" style={styles.count}>
          {count}
        </AppText>
        {`\n${unit}`}
      </Text>
      <AppText as="detail" soft>
        {expiry}
      </AppText>
      {notice && (
        <Callout quiet as="label" icon="time-outline" text={notice} style={styles.notice} />
      )}
    </Panel>
  );
}

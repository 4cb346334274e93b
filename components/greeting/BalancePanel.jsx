import { Text } from 'react-native';
import { stylesFromLook } from '../../hooks/useLook';
import { Callout } from '../common/Callout';
import { Panel } from '../common/Panel';
import { textStyleOf, Words } from '../common/Words';

const useStyles = stylesFromLook((look) => ({
  // One text holds both sizes, so that it is read as "4 visits left". Each line finds its own height.
  phrase: { ...textStyleOf('lead', look), lineHeight: undefined },
  count: { color: look.palette.brand },
  notice: { marginTop: look.fit(6) },
}));

export function BalancePanel({ count, unit, expiry, notice, style }) {
  const styles = useStyles();
  return (
    <Panel style={style}>
      <Text allowFontScaling={false} style={styles.phrase}>
        <Words as="figure" style={styles.count}>
          {count}
        </Words>
        {`\n${unit}`}
      </Text>
      <Words as="aside" soft>
        {expiry}
      </Words>
      {notice && <Callout quiet as="cue" icon="time-outline" text={notice} style={styles.notice} />}
    </Panel>
  );
}

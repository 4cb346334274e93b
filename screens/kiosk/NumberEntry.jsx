import { Button } from '../../components/common/Button';
import { NumberDisplay } from '../../components/pad/NumberDisplay';
import { PadLayout } from '../../components/pad/PadLayout';
import { CORNER } from '../../constants/tokens';
import { useNumberEntry } from '../../hooks/kiosk/useNumberEntry';
import { useTexts } from '../../hooks/useTexts';
import { themedStyles } from '../../hooks/useTheme';

const useStyles = themedStyles(({ scale, landscape }) => ({
  submit: { minHeight: scale(landscape ? 112 : 100), borderRadius: CORNER.panel },
}));

export function NumberEntry({ flow }) {
  const t = useTexts();
  const styles = useStyles();
  const { number, notice } = useNumberEntry(flow);
  return (
    <PadLayout
      withPlus
      title={t('pad.title')}
      notice={notice}
      onKey={flow.pressKey}
      onEnter={flow.submit}
      onBack={flow.goHome}
      action={
        <Button
          as="subheading"
          label={t('pad.submit')}
          busy={flow.busy}
          onPress={flow.submit}
          style={styles.submit}
        />
      }
    >
      <NumberDisplay number={number} />
    </PadLayout>
  );
}

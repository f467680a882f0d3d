import { AppText } from '../../components/AppText/AppText.js';
import { Button } from '../../components/Button/Button.js';

export function BackupFooter({ note, ...buttonProps }) {
  return (
    <>
      <AppText variant="caption" color="textMuted" align="center">
        {note}
      </AppText>
      <Button {...buttonProps} />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText/AppText.js';
import { GainBadge } from '../Badge/GainBadge.js';
import { Button } from '../Button/Button.js';
import { Row } from '../Layout/Layout.js';

/** The submit button of a useValidatedForm form. `preview` is `{ label, gainCents }`. */
export function FormFooter({ form, submitLabel, preview }) {
  const { t } = useTranslation();
  return (
    <>
      {form.hasSubmitErrors && (
        <AppText variant="caption" color="loss" align="center">
          {t('common.checkFields')}
        </AppText>
      )}
      {preview && !form.hasSubmitErrors && (
        <Row canWrap justify="space-between">
          <AppText color="textMuted">{preview.label}</AppText>
          <GainBadge gainCents={preview.gainCents} />
        </Row>
      )}
      <Button label={submitLabel} isLoading={form.isSaving} onPress={form.submit} />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText/AppText.js';
import { Button } from '../../components/Button/Button.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { Sheet } from '../../components/Sheet/Sheet.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { useRouteAccess } from '../../hooks/useRouteAccess.js';
import { useShareTaxSummary } from '../../hooks/useTaxSummary.js';

const ICONS_BY_EXTENSION = { pdf: 'file-pdf-box', csv: 'file-table-outline' };

export function TaxExportFooter({ summary }) {
  const { t } = useTranslation();
  const { openRoute, getMissingFeature } = useRouteAccess();
  const shareTaxSummary = useShareTaxSummary();
  const sheet = useDisclosure();
  const missingFeature = getMissingFeature('TaxSummary');

  const sharing = useAsyncAction((extension) => {
    sheet.close();
    return shareTaxSummary(summary, extension);
  });

  return (
    <>
      <AppText variant="caption" color="textMuted" align="center">
        {t('tax.disclaimer')}
      </AppText>
      <Button
        label={t('tax.export.action')}
        isLoading={sharing.isRunning}
        onPress={
          missingFeature ? () => openRoute('Paywall', { feature: missingFeature }) : sheet.open
        }
      />
      <Sheet
        isOpen={sheet.isOpen}
        title={t('tax.documentTitle', { year: summary.year })}
        onClose={sheet.close}
      >
        <View>
          {Object.entries(ICONS_BY_EXTENSION).map(([extension, icon]) => (
            <ListRow
              key={extension}
              icon={icon}
              title={t(`tax.export.${extension}.title`)}
              subtitle={t(`tax.export.${extension}.subtitle`)}
              onPress={() => sharing.run(extension)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

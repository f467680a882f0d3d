import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../components/Chip/Chip.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SyncNotice } from '../../components/SyncNotice/SyncNotice.js';
import { useIsPortfolioLoaded } from '../../hooks/usePortfolio.js';
import { useTaxSummary, useTaxYears } from '../../hooks/useTaxSummary.js';
import { styles } from './styles.js';
import { TaxExportFooter } from './TaxExportFooter.js';
import { TaxSummarySkeleton } from './TaxSummarySkeleton.js';
import { TaxYearList } from './TaxYearList.js';

export function TaxSummaryScreen() {
  const { t } = useTranslation();
  const isLoaded = useIsPortfolioLoaded();
  const { years, defaultYear } = useTaxYears();
  const [selectedYear, setSelectedYear] = useState(null);
  const summary = useTaxSummary(selectedYear ?? defaultYear);

  if (!isLoaded) {
    return (
      <Screen title={t('tax.title')}>
        <SyncNotice />
        <TaxSummarySkeleton />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('tax.title')}
      isScrollable={false}
      footer={<TaxExportFooter summary={summary} />}
    >
      <View style={styles.years}>
        <ChipRow>
          {years.map((year) => (
            <Chip
              key={year}
              label={String(year)}
              isSelected={year === summary.year}
              onPress={() => setSelectedYear(year)}
            />
          ))}
        </ChipRow>
      </View>
      <TaxYearList key={summary.year} summary={summary} />
    </Screen>
  );
}

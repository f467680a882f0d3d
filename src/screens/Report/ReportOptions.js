import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card/ListCard.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { ToggleRow } from '../../components/Toggle/ToggleRow.js';

export function ReportOptions({ options, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('report.options.title')}</SectionTitle>
      <ListCard>
        {Object.entries(options).map(([name, value]) => (
          <ToggleRow
            key={name}
            title={t(`report.options.${name}.title`)}
            subtitle={t(`report.options.${name}.subtitle`)}
            value={value}
            onChange={(newValue) => onChange({ ...options, [name]: newValue })}
          />
        ))}
      </ListCard>
    </>
  );
}

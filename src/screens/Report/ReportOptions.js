import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/Card/ListCard.js';
import { ListRow } from '../../components/ListRow/ListRow.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { Toggle } from '../../components/Toggle/Toggle.js';

export function ReportOptions({ options, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('report.options.title')}</SectionTitle>
      <ListCard>
        {Object.entries(options).map(([name, value]) => (
          <ListRow
            key={name}
            title={t(`report.options.${name}.title`)}
            subtitle={t(`report.options.${name}.subtitle`)}
            trailing={
              <Toggle
                label={t(`report.options.${name}.title`)}
                value={value}
                onChange={(newValue) => onChange({ ...options, [name]: newValue })}
              />
            }
          />
        ))}
      </ListCard>
    </>
  );
}

import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { findPresetType } from '../../../core/itemTypes/itemTypes.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { Divider, Row } from '../../components/Layout/Layout.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useStyles } from './styles.js';

const EXAMPLE_ROWS = [
  { preset: findPresetType('sovereign'), quantity: 12, date: '14/03/2020' },
  { preset: findPresetType('krugerrand_1oz'), quantity: 1, date: '03/05/2021' },
  { preset: findPresetType('bar_50g'), quantity: 2, date: '30/09/2022' },
];

function SheetRow({ leading, name, quantity, date, weight, style }) {
  const styles = useStyles();
  const textProps = { variant: 'caption', weight, numberOfLines: 1, maxFontSizeMultiplier: 1 };
  return (
    <Row gap="xs" style={[styles.sheetArtRow, style]}>
      <Row style={styles.sheetArtName}>
        {leading}
        <AppText {...textProps} style={styles.shrinkable}>
          {name}
        </AppText>
      </Row>
      <AppText {...textProps} style={styles.sheetArtQuantity}>
        {quantity}
      </AppText>
      <AppText {...textProps} style={styles.sheetArtDate}>
        {date}
      </AppText>
    </Row>
  );
}

/** A decorative drawing of a spreadsheet. */
export function SheetArt() {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const styles = useStyles();
  return (
    <Card aria-hidden gap={null} style={styles.sheetArt}>
      <SheetRow
        name={t('imports.fields.name')}
        quantity={t('spreadsheet.file.quantityHeader')}
        date={t('imports.fields.purchaseDate')}
        weight="semibold"
        style={styles.sheetArtHeader}
      />
      {EXAMPLE_ROWS.map(({ preset, quantity, date }) => (
        <Fragment key={preset.id}>
          <Divider />
          <SheetRow
            leading={<ItemArt group={preset.group} size={22} />}
            name={preset.names[language]}
            quantity={quantity}
            date={date}
          />
        </Fragment>
      ))}
    </Card>
  );
}

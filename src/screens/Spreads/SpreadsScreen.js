import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TYPE_GROUPS } from '../../../core/itemTypes/itemTypes.js';
import {
  createSpreadFormValues,
  parseSpreadFormValues,
  validateSpreadFormValues,
} from '../../../core/settings/spreadForm.js';
import { getChangedFields } from '../../../core/sync/mutationResults.js';
import { AppText } from '../../components/AppText/AppText.js';
import { Card } from '../../components/Card/Card.js';
import { DecimalField } from '../../components/Field/DecimalField.js';
import { FormFooter } from '../../components/FormFooter/FormFooter.js';
import { ItemArt } from '../../components/ItemArt/ItemArt.js';
import { Column, Row } from '../../components/Layout/Layout.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { SkeletonList } from '../../components/Skeleton/Skeleton.js';
import { SyncNotice } from '../../components/SyncNotice/SyncNotice.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useIsPortfolioLoaded } from '../../hooks/usePortfolio.js';
import { useSettings } from '../../hooks/useSettings.js';
import { useToast } from '../../hooks/useToast.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';

export function SpreadsScreen() {
  const { t } = useTranslation();
  // Before the first sync the form would start from the defaults and save them to the account.
  return useIsPortfolioLoaded() ? (
    <SpreadsForm />
  ) : (
    <Screen title={t('settings.spreads')}>
      <SyncNotice />
      <SkeletonList />
    </Screen>
  );
}

function SpreadsForm() {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatters();
  const { settings, updateSettings } = useSettings();
  const { showToast } = useToast();
  // A change that syncs while the form is open must not count as the user's own edit.
  const [openedSettings] = useState(settings);
  const form = useValidatedForm({
    initialValues: createSpreadFormValues(openedSettings, decimalSeparator),
    validate: validateSpreadFormValues,
    async onSubmit(values) {
      await updateSettings(getChangedFields(openedSettings, parseSpreadFormValues(values)));
      showToast(t('spreads.saved'));
    },
  });

  return (
    <Screen
      title={t('settings.spreads')}
      footer={<FormFooter form={form} submitLabel={t('common.save')} />}
    >
      <AppText color="textMuted">{t('spreads.explanation')}</AppText>
      <SectionTitle>{t('spreads.defaultSection')}</SectionTitle>
      <Card>
        <SpreadFields
          getFieldProps={(side) => ({
            ...form.getInputProps(`${side}.default`),
            hint: t(`spreads.${side}Hint`),
          })}
        />
      </Card>
      <SectionTitle hint={t('spreads.groupHint')}>{t('spreads.groupSection')}</SectionTitle>
      {TYPE_GROUPS.map((group) => (
        <GroupCard key={group} group={group} form={form} />
      ))}
    </Screen>
  );
}

function GroupCard({ group, form }) {
  const { t } = useTranslation();
  const groupName = t(`common.typeGroups.${group}`);
  return (
    <Card>
      <Row gap="md">
        <ItemArt group={group} size={32} />
        <AppText variant="row">{groupName}</AppText>
      </Row>
      <SpreadFields
        getFieldProps={(side) => ({
          ...form.getInputProps(`${side}.${group}`),
          'aria-label': `${groupName}: ${t(`spreads.${side}`)}`,
          placeholder: form.values[side].default,
        })}
      />
    </Card>
  );
}

function SpreadFields({ getFieldProps }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" align="flex-start">
      {['sell', 'buy'].map((side) => (
        <Column key={side} isFlexible>
          <DecimalField
            label={t(`spreads.${side}`)}
            unit="%"
            hasNextField={side === 'sell'}
            {...getFieldProps(side)}
          />
        </Column>
      ))}
    </Row>
  );
}

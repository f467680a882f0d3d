import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ACCOUNT_DELETION_SCHEMA,
  DELETION_KEYWORD,
} from '../../../core/account/credentialSchemas.js';
import { ListCard } from '../../components/Card/ListCard.js';
import { PasswordField } from '../../components/CredentialFields/PasswordField.js';
import { SubmitFooter } from '../../components/CredentialFields/SubmitFooter.js';
import { TextField } from '../../components/Field/TextField.js';
import { RouteRow } from '../../components/RouteRow/RouteRow.js';
import { Screen } from '../../components/Screen/Screen.js';
import { SectionTitle } from '../../components/SectionTitle/SectionTitle.js';
import { useAccountSecurity } from '../../hooks/useAccountSecurity.js';
import { useCredentialForm } from '../../hooks/useCredentialForm.js';
import { DeletionSummary } from './DeletionSummary.js';
import { SubscriptionNotice } from './SubscriptionNotice.js';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { deleteAccount } = useAccountSecurity();
  const scrollRef = useRef(null);
  const form = useCredentialForm({
    schema: ACCOUNT_DELETION_SCHEMA,
    initialValues: { keyword: '', password: '' },
    fieldNamesByErrorCode: { wrongPassword: 'password' },
    onSubmit: ({ password }) => deleteAccount(password),
  });

  // On a small screen the fields and their errors are below the visible area.
  async function submitAndShowFields() {
    await form.submit();
    scrollRef.current?.scrollToEnd();
  }

  return (
    <Screen
      title={t('accountDeletion.title')}
      scrollRef={scrollRef}
      footer={
        <SubmitFooter
          form={form}
          variant="destructive"
          label={t('accountDeletion.submit')}
          onPress={submitAndShowFields}
        />
      }
    >
      <DeletionSummary />
      <SubscriptionNotice />
      <SectionTitle>{t('accountDeletion.exportSection')}</SectionTitle>
      <ListCard>
        <RouteRow routeName="Backup" icon="tray-arrow-down" title={t('accountDeletion.backup')} />
        <RouteRow
          routeName="Documents"
          params={{ isAllSelected: true }}
          icon="folder-zip-outline"
          title={t('accountDeletion.documents')}
        />
      </ListCard>
      <TextField
        {...form.getFieldProps('keyword')}
        label={t('accountDeletion.keywordLabel', { keyword: DELETION_KEYWORD })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <PasswordField {...form.getFieldProps('password')} />
    </Screen>
  );
}

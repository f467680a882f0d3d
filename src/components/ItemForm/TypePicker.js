import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CUSTOM_TYPE_ID } from '../../../core/itemTypes/itemTypes.js';
import { searchPresets } from '../../../core/itemTypes/searchPresets.js';
import { AppText } from '../AppText/AppText.js';
import { ListCard, ListCardSegment } from '../Card/ListCard.js';
import { SearchField } from '../Field/SearchField.js';
import { Screen } from '../Screen/Screen.js';
import { SectionTitle } from '../SectionTitle/SectionTitle.js';
import { styles } from './styles.js';
import { TypeRow } from './TypeRow.js';

/** `onBack` returns to the form; without it the header closes the screen. */
export function TypePicker({ onSelect, onBack }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const presets = searchPresets(query);

  function renderPreset({ item: preset, index }) {
    const isFirst = presets[index - 1]?.group !== preset.group;
    return (
      <>
        {isFirst && (
          <View style={styles.groupTitle}>
            <SectionTitle>{t(`common.typeGroups.${preset.group}`)}</SectionTitle>
          </View>
        )}
        <ListCardSegment isFirst={isFirst} isLast={presets[index + 1]?.group !== preset.group}>
          <TypeRow typeId={preset.id} onPress={() => onSelect(preset.id)} />
        </ListCardSegment>
      </>
    );
  }

  return (
    <Screen title={t('itemForm.chooseType')} isModal={!onBack} onBack={onBack} isScrollable={false}>
      <View style={styles.search}>
        <SearchField
          placeholder={t('itemForm.searchTypes')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        data={presets}
        renderItem={renderPreset}
        keyExtractor={(preset) => preset.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <ListCard>
            <TypeRow typeId={CUSTOM_TYPE_ID} onPress={() => onSelect(CUSTOM_TYPE_ID)} />
          </ListCard>
        }
        ListEmptyComponent={
          <AppText color="textMuted" align="center" style={styles.noResults}>
            {t('itemForm.noTypes')}
          </AppText>
        }
      />
    </Screen>
  );
}

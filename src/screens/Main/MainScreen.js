import { useIsFocused } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { ScreenStatusBar } from '../../components/Screen/ScreenStatusBar.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useDisclosure } from '../../hooks/useDisclosure.js';
import { DashboardScreen } from '../Dashboard/DashboardScreen.js';
import { ItemsScreen } from '../Items/ItemsScreen.js';
import { SettingsScreen } from '../Settings/SettingsScreen.js';
import { ToolsScreen } from '../Tools/ToolsScreen.js';
import { AddSheet } from './AddSheet.js';
import { BottomBar } from './BottomBar.js';
import { useStyles } from './styles.js';

// MainScreen renders on every navigation; its tabs do not need to.
const DashboardTab = memo(DashboardScreen);
const ItemsTab = memo(ItemsScreen);
const ToolsTab = memo(ToolsScreen);
const SettingsTab = memo(SettingsScreen);

/** Route params: `tab`, and `itemList`, which useOpenItemList sets. */
export function MainScreen({ navigation, route }) {
  const styles = useStyles();
  const addSheet = useDisclosure();
  const isFocused = useIsFocused();
  const { tab: activeTab = 'dashboard', itemList } = route.params ?? {};
  const selectTab = (tab) => navigation.setParams({ tab });

  return (
    <View style={styles.container}>
      <TabBackHandler
        isEnabled={isFocused && activeTab !== 'dashboard'}
        onBack={() => selectTab('dashboard')}
      />
      <ScreenStatusBar isOnHero={activeTab === 'dashboard'} />
      <View style={styles.container}>
        <TabPanel isActive={activeTab === 'dashboard'}>
          <DashboardTab />
        </TabPanel>
        <TabPanel isActive={activeTab === 'items'}>
          <ItemsTab
            key={itemList?.key}
            initialFilters={itemList?.filters}
            isActive={isFocused && activeTab === 'items'}
          />
        </TabPanel>
        <TabPanel isActive={activeTab === 'tools'}>
          <ToolsTab />
        </TabPanel>
        <TabPanel isActive={activeTab === 'settings'}>
          <SettingsTab />
        </TabPanel>
      </View>
      <BottomBar activeTab={activeTab} onSelectTab={selectTab} onAdd={addSheet.open} />
      <AddSheet isOpen={addSheet.isOpen} onClose={addSheet.close} />
    </View>
  );
}

/** The latest back handler runs first. This renders before the tabs, so theirs take priority. */
function TabBackHandler({ isEnabled, onBack }) {
  useBackHandler(isEnabled, onBack);
  return null;
}

/** Mounts a tab on first use and keeps it laid out, which preserves its scroll position. */
function TabPanel({ isActive, children }) {
  const styles = useStyles();
  const [isMounted, setIsMounted] = useState(isActive);
  if (isActive && !isMounted) {
    setIsMounted(true);
  }
  return (
    isMounted && (
      <View
        aria-hidden={!isActive}
        collapsable={false}
        style={[styles.panel, !isActive && styles.inactivePanel]}
      >
        {children}
      </View>
    )
  );
}

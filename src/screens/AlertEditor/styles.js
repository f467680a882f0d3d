import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  chartCaption: { rowGap: 0 },
  presets: { rowGap: 0 },
});

import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  searchField: { padding: spacing.lg, paddingBottom: spacing.sm },
  skeleton: { padding: spacing.lg },
});

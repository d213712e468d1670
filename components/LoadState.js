import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError } from '../data/i18n';
import { colors } from '../data/theme';
import EmptyState from './EmptyState';

/** What stands in for a query's data: a spinner, or its error with Retry. */
const LoadState = ({ query }) => {
  const { t } = useTranslation();
  return query.error ? (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.couldNotLoad')}
      hint={describeError(query.error)}
      action={{ title: t('common.retry'), onPress: () => query.refetch() }}
    />
  ) : (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={t('common.loading')}
      style={styles.spinner}
    />
  );
};

const styles = StyleSheet.create({ spinner: { marginVertical: 48 } });

export default LoadState;

import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles} from '@theme/index';
import EmptyState from './EmptyState';

const CrashNotice = ({onReopen}) => {
  const styles = useStyles();
  const {t} = useTranslation('errors');

  return (
    <View style={styles.notice}>
      <EmptyState
        illustration="error"
        title={t('crash.title')}
        message={t('crash.message')}
        actionLabel={t('crash.action')}
        onAction={onReopen}
      />
    </View>
  );
};

/** @extends {Component<{onError: (error: unknown) => void, children: import('react').ReactNode}>} */
class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? (
      <CrashNotice onReopen={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}

const useStyles = createStyles(({colors}) => ({
  notice: {flex: 1, backgroundColor: colors.background},
}));

export default ErrorBoundary;

import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme.js';
import { i18n } from '../../i18n/i18n.js';
import { EmptyState } from './EmptyState.js';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError?.(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <View style={styles.page}>
        <EmptyState
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          actionLabel={i18n.t('actions.retry')}
          onAction={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});

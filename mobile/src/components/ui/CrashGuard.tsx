import Bandage from 'lucide-react-native/icons/bandage';
import { Component, type ReactNode } from 'react';
import { translator } from '../../i18n';
import { Empty } from './Empty';
import { Screen } from './Screen';

/** Keeps a crash inside its screen, with a way back. React itself logs the error. */
export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override render() {
    if (!this.state.crashed) return this.props.children;
    const { t } = translator;
    return (
      <Screen title={t('common.appName')}>
        <Empty
          icon={Bandage}
          colour="red"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
          action={{ label: t('common.retry'), onPress: () => this.setState({ crashed: false }) }}
        />
      </Screen>
    );
  }
}

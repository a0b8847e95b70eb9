import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import {Component, useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../buttons/Button';
import {ButtonRow} from '../buttons/ButtonRow';
import {Screen} from '../layout/Screen';
import {ScrollContent} from '../layout/ScrollContent';
import {EmptyState} from './EmptyState';

/** A navigator's `screenLayout`. A screen that throws is replaced, and the others keep their state. */
export function renderErrorBoundary({children}: PropsWithChildren) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}

class ScreenErrorBoundary extends Component<PropsWithChildren, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (this.state.hasError) {
      return <ErrorScreen onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}

function ErrorScreen({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [isRetrying, setIsRetrying] = useState(false);

  /** The failed screen is unmounted, so its queries are among the inactive ones. */
  async function retryWithFreshData() {
    setIsRetrying(true);
    await queryClient.refetchQueries({type: 'inactive'});
    onRetry();
    setIsRetrying(false);
  }

  const buttons = (
    <ButtonRow>
      {navigation.canGoBack() && (
        <Button
          label={t('common.screenError.back')}
          variant="outline"
          onPress={navigation.goBack}
        />
      )}
      <Button
        label={t('common.screenError.retry')}
        icon={RotateCw}
        isLoading={isRetrying}
        onPress={retryWithFreshData}
      />
    </ButtonRow>
  );
  return (
    <Screen footer={buttons}>
      <ScrollContent>
        <EmptyState
          illustration="error"
          title={t('common.screenError.title')}
          message={t('common.screenError.message')}
        />
      </ScrollContent>
    </Screen>
  );
}

import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/buttons/Button';
import {Screen} from '../components/layout/Screen';
import {ScrollContent} from '../components/layout/ScrollContent';
import {EmptyState} from '../components/states/EmptyState';

export function RoleEndedScreen() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const homeButton = (
    <Button
      label={t('common.roleEnded.home')}
      onPress={() => navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Home'}))}
    />
  );
  return (
    <Screen footer={homeButton}>
      <ScrollContent>
        <EmptyState
          illustration="error"
          title={t('common.roleEnded.title')}
          message={t('common.roleEnded.message')}
        />
      </ScrollContent>
    </Screen>
  );
}

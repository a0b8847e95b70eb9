import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Schemas} from '../../api/types';
import {Avatar} from '../../components/graphics/Avatar';
import {DividedRows} from '../../components/layout/Divider';
import {SectionHeader} from '../../components/layout/SectionHeader';
import {ListRow} from '../../components/lists/ListRow';
import {describeTotal} from './giverLabels';

export function UpcomingGivers({thankYous}: {thankYous: Schemas['ThankYou'][]}) {
  const {t} = useTranslation();
  if (thankYous.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('thankYous.upNext')} />
      <DividedRows>
        {thankYous.map(thankYou => (
          <ListRow
            key={thankYou.id}
            title={thankYou.name}
            caption={describeTotal(thankYou)}
            avatar={<Avatar name={thankYou.name} />}
          />
        ))}
      </DividedRows>
    </View>
  );
}

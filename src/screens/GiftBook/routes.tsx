import {Stack} from '../../navigation/Stack';
import {GiftBookScreen} from './book/GiftBookScreen';
import {RecordGiftScreen} from './record/RecordGiftScreen';

export const giftBookScreens = (
  <>
    <Stack.Screen name="GiftBook" component={GiftBookScreen} />
    <Stack.Screen name="RecordGift" component={RecordGiftScreen} />
  </>
);

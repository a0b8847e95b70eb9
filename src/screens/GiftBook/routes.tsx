import {Stack} from '../../navigation/Stack';
import {GiftBookScreen} from './book/GiftBookScreen';
import {RecordGiftScreen} from './record/RecordGiftScreen';

export const giftBookScreens = (
  <>
    <Stack.Screen name="GiftBook" getComponent={() => GiftBookScreen} />
    <Stack.Screen name="RecordGift" getComponent={() => RecordGiftScreen} />
  </>
);

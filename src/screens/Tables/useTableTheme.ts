import {useEvent} from '../../api/events';
import {createEventTheme, themeColors, type EventTheme} from '../../constants/themes';

export function useTableTheme(eventId: string): EventTheme {
  return createEventTheme(useEvent(eventId).data?.themeColor ?? themeColors.indigo);
}

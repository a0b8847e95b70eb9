import code from './code.png';
import error from './error.png';
import event from './event.png';
import gifts from './gifts.png';
import guests from './guests.png';

export const illustrations = {code, error, event, gifts, guests};

import type {TcpSockets} from '../sockets';

export const sockets: TcpSockets = {};

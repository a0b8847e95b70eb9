import type {TcpSockets} from '../../src/device/sockets';

export const sockets: TcpSockets = {};

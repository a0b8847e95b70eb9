export interface TcpSockets {}

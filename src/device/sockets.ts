/** The part of a TCP socket that react-native-tcp-socket shares with Node's `net`. */
export interface TcpSocket {
  write(data: string): unknown;
  destroy(): unknown;
  /** A chunk is any part of the byte stream. */
  on(event: 'data', listener: (chunk: {toString(): string}) => void): unknown;
  /** `end` is the peer's FIN. The socket accepts no write after it, although `close` comes later. */
  on(event: 'end' | 'close' | 'error', listener: () => void): unknown;
}

export interface TcpAddress {
  host: string;
  port: number;
}

export interface TcpServer {
  port: number;
  /** Stops accepting connections. */
  close(): void;
}

export interface TcpServerHandlers {
  onConnection(socket: TcpSocket): void;
  /** Called when the server fails after it began to listen. */
  onError(): void;
}

export interface TcpSockets {
  /** Returns the phone's IPv4 address on its own hotspot, or else on Wi-Fi. */
  findLocalHost(): Promise<string | undefined>;
  listen(port: number, handlers: TcpServerHandlers): Promise<TcpServer>;
  connect(address: TcpAddress): Promise<TcpSocket>;
}

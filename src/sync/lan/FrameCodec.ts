import type {Signer} from './linkCode';
import {linkProtocolVersion, parseMessage, type LinkMessage} from './messages';

export type LinkRole = 'server' | 'client';

export const maxFrameLength = 128 * 1024;
const macLength = 64;

/**
 * Encodes and authenticates the frames of one connection. A frame is `<MAC><JSON>\n` in ASCII.
 *
 * Each side first sends `hello` with a nonce. The MAC of every later frame covers the sender's role,
 * the receiver's nonce and a sequence number, so a recorded frame is valid nowhere else.
 */
export class FrameCodec {
  private peerNonce = '';
  private sentCount = 0;
  private receivedCount = 0;
  private partialFrame = '';

  constructor(
    private readonly signMessage: Signer,
    private readonly role: LinkRole,
    private readonly ownNonce: string,
  ) {}

  encodeHello(): string {
    return this.encodeMessage({
      type: 'hello',
      nonce: this.ownNonce,
      protocolVersion: linkProtocolVersion,
    });
  }

  encodeMessage(message: LinkMessage): string {
    const json = escapeNonAscii(JSON.stringify(message));
    const mac = this.signMessage([this.role, this.peerNonce, this.sentCount, json].join(' '));
    this.sentCount += 1;
    return `${mac}${json}\n`;
  }

  /** Returns the messages that `chunk` completes. Throws on an oversized or invalid frame. */
  decodeChunk(chunk: string): LinkMessage[] {
    const frames = (this.partialFrame + chunk).split('\n');
    if (frames.some(frame => frame.length > maxFrameLength)) {
      throw new Error(`link frame exceeds maxFrameLength ${maxFrameLength}`);
    }
    this.partialFrame = frames.pop() ?? '';
    return frames.map(frame => this.decodeFrame(frame));
  }

  private decodeFrame(frame: string): LinkMessage {
    const isFirstFrame = this.receivedCount === 0;
    const json = frame.slice(macLength);
    const peerRole = this.role === 'server' ? 'client' : 'server';
    const nonce = isFirstFrame ? '' : this.ownNonce;
    // A mismatch closes the connection and discards its nonce, so comparison time reveals nothing.
    if (
      frame.slice(0, macLength) !==
      this.signMessage([peerRole, nonce, this.receivedCount, json].join(' '))
    ) {
      throw new Error(`link frame ${this.receivedCount} has an invalid MAC`);
    }
    const message = parseMessage(json);
    if ((message.type === 'hello') !== isFirstFrame) {
      throw new Error(`link frame ${this.receivedCount} has unexpected type "${message.type}"`);
    }
    if (message.type === 'hello') {
      this.peerNonce = message.nonce;
    }
    this.receivedCount += 1;
    return message;
  }
}

/** A TCP chunk can end inside a multi-byte character, but never inside an ASCII one. */
function escapeNonAscii(json: string): string {
  return json.replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

import { EventEmitter } from 'node:events';

function createStream(kind) {
  const track = { kind, enabled: true, readyState: 'live' };
  track.stop = () => {
    track.readyState = 'ended';
  };
  return { track, isReleased: false, getTracks: () => [track] };
}

/** Its SDP lists the kinds that it sends. It connects once it has both descriptions. */
class FakePeerConnection extends EventEmitter {
  connectionState = 'new';
  senders = [];
  receiveOnlyKinds = [];
  remoteCandidates = [];
  stats = [];

  addEventListener = this.on;
  createOffer = async () => this.describe('offer');
  createAnswer = async () => this.describe('answer');
  getStats = async () => new Map(this.stats.entries());

  describe(type) {
    return {
      type,
      sdp: JSON.stringify(this.senders.map(sender => sender.kind)),
    };
  }

  addTrack(track) {
    const sender = { kind: track.kind, track };
    sender.replaceTrack = async newTrack => {
      sender.track = newTrack;
    };
    this.senders.push(sender);
    return sender;
  }

  addTransceiver(kind) {
    this.receiveOnlyKinds.push(kind);
  }

  async setLocalDescription(description) {
    this.localDescription = description;
    this.emit('icecandidate', {
      candidate: { candidate: 'candidate:1', sdpMid: '0' },
    });
    this.connectIfNegotiated();
  }

  async setRemoteDescription(description) {
    this.remoteDescription = await description;
    for (const stream of JSON.parse(description.sdp).map(createStream)) {
      this.emit('track', { track: stream.track, streams: [stream] });
    }
    this.connectIfNegotiated();
  }

  async addIceCandidate(candidate) {
    if (!this.remoteDescription) {
      throw new Error('remoteDescription is not set.');
    }
    this.remoteCandidates.push(candidate);
  }

  connectIfNegotiated() {
    if (
      this.localDescription &&
      this.remoteDescription &&
      this.connectionState === 'new'
    ) {
      this.setConnectionState('connected');
    }
  }

  setConnectionState(connectionState) {
    this.connectionState = connectionState;
    this.emit('connectionstatechange');
  }

  close() {
    this.connectionState = 'closed';
  }
}

export function createFakeWebrtc() {
  const streams = [];
  const connections = [];
  const deniedKinds = new Set();

  return {
    streams,
    connections,
    deniedKinds,
    async getUserMedia(constraints) {
      const [kind] = Object.keys(constraints);
      if (deniedKinds.has(kind)) {
        throw new Error(`Permission for kind=${kind} is denied.`);
      }
      streams.push({ ...createStream(kind), constraints: constraints[kind] });
      return streams.at(-1);
    },
    createPeerConnection() {
      connections.push(new FakePeerConnection());
      return connections.at(-1);
    },
    releaseStream(stream) {
      stream.isReleased = true;
    },
  };
}

import { randomUUID } from 'node:crypto';
import { copyFile, mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { PreviewSession } from '../../preview/session/PreviewSession';
import { addSampleWallets, addWallet, completeOnboarding } from '../../preview/session/seedAppData';
import type { Scene, StartingState } from './Scene';

/** Gives each scene its own chain, servers and database. A starting state is seeded only once. */
export class SessionFactory {
  /** The running sessions, by the id that their page passes to the bridge. */
  readonly sessions = new Map<string, PreviewSession>();
  private readonly nowMs = Date.now();
  private readonly seededSessions = new Map<StartingState, Promise<PreviewSession>>();

  constructor(private readonly dataDirectory: string) {}

  async useSession(
    scene: Scene,
    operation: (session: PreviewSession, sessionId: string) => Promise<void>,
  ): Promise<void> {
    const sessionId = randomUUID();
    const session = await this.startSession(sessionId);
    this.sessions.set(sessionId, session);
    try {
      await this.prepareSession(session, scene);
      await operation(session, sessionId);
    } finally {
      this.sessions.delete(sessionId);
      await session.close();
    }
  }

  private async startSession(directoryName: string): Promise<PreviewSession> {
    const directory = join(this.dataDirectory, directoryName);
    await mkdir(directory);
    return PreviewSession.start(directory, this.nowMs);
  }

  private async prepareSession(session: PreviewSession, scene: Scene): Promise<void> {
    const { startingState = 'sample_wallets', setUp } = scene;
    if (startingState !== 'fresh_install') {
      const seeding = this.seededSessions.get(startingState) ?? this.seedSession(startingState);
      this.seededSessions.set(startingState, seeding);
      const seeded = await seeding;
      await copyFile(seeded.databasePath, session.databasePath);
      session.device.keyStore.key = seeded.device.keyStore.key;
    }
    if (setUp !== undefined) {
      await session.useServices(async services => {
        await services.sync.syncAll();
        await setUp({
          services,
          session,
          chain: session.history.chain,
          addWallet: sampleWallet => addWallet(services, sampleWallet),
        });
      });
    }
  }

  private async seedSession(startingState: StartingState): Promise<PreviewSession> {
    const session = await this.startSession(startingState);
    await session.useServices(async services => {
      await completeOnboarding(services);
      if (startingState === 'sample_wallets') {
        await addSampleWallets(services, session.history);
      }
    });
    await session.close();
    return session;
  }
}

import type { FindingKind, Severity } from '../../domain/privacy/types';
import type { AppEvents } from '../events';
import type {
  FindingGroup,
  FindingGroupKey,
  FindingItem,
  FindingRepository,
} from '../ports/findingRepository';
import type { PageRequest } from '../ports/page';

const MAX_UNFOLDED_COUNT = 2;
const SEVERITY_ORDER: readonly Severity[] = ['high', 'warn', 'info'];

export interface OverviewGroup extends FindingGroup {
  /** Null for a folded group, whose findings are read with `listFindings`. */
  readonly findings: readonly FindingItem[] | null;
}

export interface PrivacyOverview {
  /** Findings that are not reviewed. */
  readonly openCounts: Readonly<Record<Severity, number>>;
  readonly reviewedCount: number;
  /** Highest severity first. */
  readonly groups: readonly OverviewGroup[];
}

/** Findings about the source have no `walletId`, so they cannot be reviewed. */
export interface ReviewTarget {
  readonly walletId: string;
  readonly kind: FindingKind;
  /** Null selects every finding of `kind` in the wallet. */
  readonly refId: string | null;
}

interface Dependencies {
  readonly findingRepository: FindingRepository;
  readonly events: AppEvents;
}

export class PrivacyReviewService {
  constructor(private readonly dependencies: Dependencies) {}

  async getOverview(): Promise<PrivacyOverview> {
    const groups = (await this.dependencies.findingRepository.listGroups()).sort(
      (a, b) => SEVERITY_ORDER.indexOf(a.severity) - SEVERITY_ORDER.indexOf(b.severity),
    );
    const countOpen = (severity: Severity): number =>
      countFindings(groups.filter(group => !group.isReviewed && group.severity === severity));
    return {
      openCounts: { high: countOpen('high'), warn: countOpen('warn'), info: countOpen('info') },
      reviewedCount: countFindings(groups.filter(group => group.isReviewed)),
      groups: await Promise.all(groups.map(group => this.loadOverviewGroup(group))),
    };
  }

  /** Returns null when the group has no findings. */
  async findGroup({ walletId, kind, isReviewed }: FindingGroupKey): Promise<FindingGroup | null> {
    const groups = await this.dependencies.findingRepository.listGroups();
    const isRequested = (group: FindingGroup): boolean =>
      group.walletId === walletId && group.kind === kind && group.isReviewed === isReviewed;
    return groups.find(isRequested) ?? null;
  }

  listFindings(group: FindingGroupKey, page: PageRequest): Promise<FindingItem[]> {
    return this.dependencies.findingRepository.listFindings(group, page);
  }

  /** `refId` is an address, a txid or `txid:vout`. */
  listFindingsOfRef(walletId: string, refId: string): Promise<FindingItem[]> {
    return this.dependencies.findingRepository.listFindingsOfRef(walletId, refId);
  }

  async setReviewed({ walletId, kind, refId }: ReviewTarget, isReviewed: boolean): Promise<void> {
    const { findingRepository, events } = this.dependencies;
    if (isReviewed) {
      await findingRepository.saveReviews(walletId, kind, refId);
    } else {
      await findingRepository.deleteReviews(walletId, kind, refId);
    }
    events.emit('dataChanged');
  }

  private async loadOverviewGroup(group: FindingGroup): Promise<OverviewGroup> {
    const isFolded = group.findingCount > MAX_UNFOLDED_COUNT;
    const page = { limit: MAX_UNFOLDED_COUNT, offset: 0 };
    return { ...group, findings: isFolded ? null : await this.listFindings(group, page) };
  }
}

function countFindings(groups: readonly FindingGroup[]): number {
  return groups.reduce((count, group) => count + group.findingCount, 0);
}

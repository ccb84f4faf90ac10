export interface PageRequest {
  readonly offset: number;
  readonly limit: number;
}

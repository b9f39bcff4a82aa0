export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly problem: 'foreign' | 'damaged' | 'tooNew';

  constructor(problem: BackupError['problem']) {
    super(`Cannot open the backup: ${problem}`);
    this.problem = problem;
  }
}

import { formatTagCode, type Scaffold } from '@putlog/domain';

export function formatCurrentTag({ currentTagCode }: Scaffold): string {
  return currentTagCode === null ? 'No tag' : formatTagCode(currentTagCode);
}

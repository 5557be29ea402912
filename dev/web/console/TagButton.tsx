import { formatTagCode, getTagPayload } from '@putlog/domain';
import { toCanvas } from 'qrcode';
import { type ReactElement, useEffect, useRef } from 'react';
import type { TagEntry } from './getTagEntries';

interface TagButtonProps {
  entry: TagEntry;
  onScan: (code: string) => void;
}

export function TagButton({ entry, onScan }: TagButtonProps): ReactElement {
  const { code, title, caption, badge } = entry;
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    void toCanvas(canvasRef.current, getTagPayload(code), { scale: 3, margin: 2 });
  }, [code]);

  return (
    <button className="tag" onClick={() => onScan(code)}>
      <canvas ref={canvasRef} />
      <span className="tag-title">
        <strong>{title}</strong> <span className={`badge ${badge.tone}`}>{badge.label}</span>
      </span>
      <small>{caption}</small>
      <code>{formatTagCode(code)}</code>
    </button>
  );
}

import type { ReactElement, ReactNode } from 'react';

interface CardProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function Card({ title, caption, children }: CardProps): ReactElement {
  return (
    <section className="card" aria-label={title}>
      <header>
        <h2>{title}</h2>
        <small>{caption}</small>
      </header>
      {children}
    </section>
  );
}

import { css } from './css';

export const sectionStyles = css`
  /* Deferring the sections' layout lets the cover paint first.
     A jump to an anchor needs their real heights. */
  .card:not(:has(:target)) #inside > * {
    content-visibility: auto;
    contain-intrinsic-height: auto 160vh;
  }
  #announcement {
    gap: 28px;
    padding-bottom: 16px;
  }
  /* The families stack when their parents' names do not fit side by side, so no name breaks. */
  .families {
    display: flex;
    flex-wrap: wrap;
    gap: 24px 12px;
  }
  .family {
    flex: 1 1 auto;
    min-width: calc(50% - 6px);
    font-size: 0.95rem;
  }
  .family .label {
    margin-bottom: 6px;
  }
  .family small {
    width: 0;
    min-width: 100%;
    margin-top: 4px;
    font-size: 0.8rem;
  }
  .couple {
    display: grid;
    gap: 14px;
  }
  .couple .name {
    --name-size: calc(var(--heading-size) * 1.1);
  }
  .couple .label {
    color: var(--muted);
  }
  .panel {
    padding: 32px 18px 22px;
    border: 1px solid var(--line);
    border-radius: var(--radius);
    background: #fffa;
  }
  .panel .actions {
    padding-top: 18px;
    border-top: 1px solid var(--line);
  }
  .date {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 12px;
    margin-bottom: 8px;
    white-space: nowrap;
  }
  .date span {
    flex: 0 1 88px;
    min-width: max-content;
    padding: 5px 0;
    border: solid var(--secondary);
    border-width: 1px 0;
    font-size: 0.85rem;
  }
  .date b {
    flex: none;
    font-size: min(2.5rem, 9vw);
    line-height: 1.2;
  }
  .times {
    display: flex;
    justify-content: center;
    gap: 44px;
  }
  .times b,
  .account {
    font-size: 1.45rem;
    line-height: 1.3;
  }
  .venue {
    color: var(--text);
    font-size: 1.15rem;
  }
  #countdown {
    padding: 36px 24px;
    background: var(--accent);
  }
  #countdown * {
    color: var(--background);
  }
  #countdown div {
    display: flex;
    max-width: 380px;
    margin: 14px auto 0;
  }
  #countdown div p {
    flex: 1;
  }
  #countdown p + p {
    border-left: 1px solid #fff4;
  }
  #countdown b {
    font-size: 2.1rem;
    line-height: 1.2;
  }
  #story p {
    line-height: 1.8;
    text-wrap: pretty;
  }
  .wish {
    padding: 18px 20px;
    border-radius: var(--radius);
    background: var(--tint);
    text-align: left;
  }
  .wish p {
    margin-bottom: 6px;
    text-wrap: pretty;
  }
  .wish b {
    font-size: 0.9rem;
  }
  .wish b::before {
    content: '— ';
  }
  #gift .panel {
    margin-top: 20px;
  }
  #gift img {
    max-width: 100%;
    margin: auto;
  }
`;

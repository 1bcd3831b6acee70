import { css } from '../css';

export const minimal = css`
  :root {
    --name-size: clamp(2.4rem, 6vh, 3.4rem);
    --letter-width: 0.53;
    --heading-size: 1.7rem;
    --radius: 0px;
    --button-radius: 0;
  }
  body {
    font-size: 0.95rem;
    text-align: left;
  }
  h2,
  .name {
    letter-spacing: -0.03em;
  }
  h2::after,
  .cover-date::before,
  .seal,
  #gift img {
    margin-left: 0;
  }
  section,
  #countdown,
  .closing {
    padding-right: 32px;
    padding-left: 32px;
  }
  .cover {
    --figure-size: 96px;
    align-items: flex-start;
  }
  .has-photo {
    padding-top: 0;
  }
  .has-photo .figure {
    flex: 1 0 220px;
    order: -1;
    width: calc(100% + 64px);
    margin: 0 -32px 12px;
  }
  h1 .name {
    line-height: 1.2;
  }
  .cover-actions {
    display: flex;
    flex-wrap: wrap;
    gap: 0 24px;
    margin-top: 6px;
  }
  .seal {
    width: 56px;
  }
  .panel {
    padding: 24px 0 8px;
    border-width: 1px 0 0;
    border-color: var(--accent);
    background: none;
  }
  .panel .actions {
    padding: 0;
    border: 0;
  }
  .date,
  .times,
  .actions {
    justify-content: flex-start;
  }
  .date {
    align-items: baseline;
  }
  .date b,
  #countdown b {
    order: -1;
    font-family: var(--name-font);
  }
  .date span {
    flex: none;
    border: 0;
  }
  .action {
    align-items: flex-start;
    text-align: left;
  }
  #countdown {
    text-align: center;
  }
  .closing {
    padding-bottom: 56px;
    border-top: 1px solid var(--line);
  }
`;

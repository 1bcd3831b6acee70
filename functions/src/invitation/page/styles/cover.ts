import { css } from './css';

export const coverStyles = css`
  .cover,
  .closing {
    position: relative;
    z-index: 0;
    overflow: hidden;
    background: var(--background);
    color: var(--text);
  }
  .cover {
    --figure-size: clamp(150px, 25vh, 230px);
    display: flex;
    flex-direction: column;
    align-items: center;
    justify-content: center;
    gap: clamp(10px, 2vh, 22px);
    min-height: 100vh;
    min-height: 100svh;
    padding: 48px 32px 32px;
  }
  .border {
    position: absolute;
    z-index: -1;
    left: 0;
    width: 100%;
  }
  .top {
    top: 0;
  }
  .bottom {
    bottom: 0;
  }
  .figure {
    position: relative;
    flex: none;
    width: var(--figure-size);
    height: var(--figure-size);
  }
  .emblem,
  .figure img {
    position: absolute;
    top: 0;
    left: 0;
    width: 100%;
    height: 100%;
    object-fit: cover;
    object-position: 50% 30%;
  }
  .emblem {
    overflow: visible;
  }
  .figure img {
    background: var(--tint);
  }
  .has-photo .emblem {
    display: none;
  }
  .greeting {
    max-width: 100%;
  }
  .guest-name {
    font-size: clamp(1.15rem, 5.8vw, 1.45rem);
    line-height: 1.35;
  }
  .cover-date {
    font-size: 1.05rem;
  }
  .cover-date::before {
    content: '';
    display: block;
    width: 72px;
    margin: 0 auto clamp(10px, 2vh, 22px);
    border-top: 1px solid var(--secondary);
  }

  .language {
    font-size: 0.82rem;
    text-decoration: underline;
    text-underline-offset: 4px;
  }
  .closing {
    padding: 56px 40px 96px;
  }
  .signature span {
    display: inline-block;
    max-width: 100%;
  }
  #music {
    right: 16px;
    bottom: 16px;
    box-shadow: 0 2px 12px #0004;
  }
  #music[aria-pressed='true'] {
    background: var(--background);
    color: var(--accent);
  }
  @keyframes spin {
    to {
      transform: rotate(-1turn);
    }
  }
  @media (prefers-reduced-motion: no-preference) {
    #music[aria-pressed='true'] .icon {
      animation: spin 5s linear infinite reverse;
    }
  }
`;

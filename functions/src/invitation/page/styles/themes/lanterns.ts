import { css } from '../css';

export const lanterns = css`
  :root {
    --name-size: clamp(2.1rem, 5vh, 2.9rem);
    --letter-width: 0.48;
    --radius: 8px;
    --button-radius: 8px;
  }
  body {
    font-size: 0.95rem;
  }
  .cover {
    --figure-size: clamp(140px, 21vh, 200px);
    padding: min(25vw, 112px) 32px 60px;
  }
  .figure {
    margin: 6px 0;
  }
  .has-photo .figure {
    width: calc(var(--figure-size) * 1.1);
    height: calc(var(--figure-size) * 1.28);
  }
  .figure img {
    border: solid #fff;
    border-width: 8px 8px 24px;
    box-shadow: 0 8px 24px var(--line);
    transform: rotate(-3deg);
  }
  .panel {
    border: 0;
    border-top: 6px solid var(--secondary);
    box-shadow: 0 6px 20px var(--tint);
  }
  .gallery {
    gap: 14px;
  }
  .gallery a {
    border: 6px solid #fff;
    box-shadow: 0 4px 12px var(--line);
    transform: rotate(-1.2deg);
  }
  .gallery a:nth-child(even) {
    transform: rotate(1.2deg);
  }
  .wish {
    background: #fffa;
  }
  .closing {
    padding-top: 24px;
  }
`;

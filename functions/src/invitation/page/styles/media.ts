import { css } from './css';

export const mediaStyles = css`
  .media-grid {
    display: grid;
    gap: 6px;
  }
  .media-grid a {
    display: grid;
    place-items: center;
    grid-template: 100% / 100%;
    overflow: hidden;
    border-radius: calc(var(--radius) / 2);
    background: var(--tint);
  }
  .media-grid img {
    width: 100%;
    height: 100%;
    object-fit: cover;
    object-position: 50% 30%;
  }
  .gallery {
    grid-template-columns: 1fr 1fr;
    grid-auto-rows: min(56vw, 270px);
  }
  .gallery a:nth-child(5n + 1),
  .gallery a:nth-child(5n + 2):last-child,
  .gallery a:nth-child(5n + 4):last-child {
    grid-column: span 2;
  }
  .album {
    grid-template-columns: repeat(3, 1fr);
    grid-auto-rows: min(28vw, 140px);
  }
  #upload ul {
    padding: 0;
    list-style: none;
    text-align: left;
  }
  #upload li {
    padding: 12px 0;
    border-bottom: 1px solid var(--line);
  }
  #upload progress,
  #upload li button {
    width: 100%;
    margin-top: 6px;
    accent-color: var(--accent);
  }
  #viewer {
    width: 100%;
    max-width: none;
    height: 100%;
    max-height: none;
    padding: 0;
    border: 0;
    background: #000;
  }
  #viewer:not([open]) {
    display: none;
  }
  .slides {
    display: flex;
    height: 100%;
    overflow-x: auto;
    overscroll-behavior: contain;
    scroll-snap-type: x mandatory;
  }
  .slides > * {
    flex: none;
    width: 100%;
    height: 100%;
    object-fit: contain;
    scroll-snap-align: center;
    scroll-snap-stop: always;
  }
  #viewer form .round {
    top: 16px;
    right: 16px;
  }
  [data-step='-1'] {
    bottom: 16px;
    left: 16px;
  }
  [data-step='1'] {
    right: 16px;
    bottom: 16px;
  }
`;

:root {
  --accent: #274dd3;
  --accent-on-dark: #8fa6ff;
  --page: #111216;
  --map: #191b20;
  --card: #24272e;
  --secondary: #b4b8c2;
  --success: #10b981;
  --warning: #f59e0b;
  --grid-line: #ffffff0f;
  color-scheme: dark;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 640px;
  margin: auto;
  padding: 16px 16px 32px;
  background: var(--page);
  color: white;
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-bottom: 16px;
  font-weight: 800;
}
header svg {
  width: 24px;
  fill: var(--accent-on-dark);
}
main {
  display: grid;
  gap: 12px;
  margin-top: 12px;
}
h1 {
  font-size: 28px;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.7px;
  overflow-wrap: anywhere;
}
p,
dt {
  color: var(--secondary);
}
#ended {
  margin-top: 20vh;
}
.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.status {
  padding: 6px 12px;
  border-radius: 16px;
  background: var(--card);
  color: var(--warning);
  font-size: 13px;
  font-weight: 700;
  white-space: nowrap;
}
.live,
.start {
  color: var(--success);
}
.rider {
  color: var(--accent-on-dark);
}
.notice {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--card);
}
.notice strong {
  display: block;
  color: var(--warning);
}
.card {
  overflow: hidden;
  border-radius: 40px;
  background: var(--card);
}
figure {
  background:
    linear-gradient(var(--grid-line) 1px, transparent 0) center / 36px 36px,
    linear-gradient(90deg, var(--grid-line) 1px, transparent 0) center / 36px
      36px,
    var(--map);
}
figure svg {
  display: block;
  width: 100%;
  height: 34vh;
  min-height: 180px;
}
figure path {
  fill: none;
  stroke: currentcolor;
  stroke-width: 14px;
  stroke-linecap: round;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}
figure .route {
  stroke-width: 4px;
}
figure .outline {
  stroke-width: 20px;
}
figcaption {
  display: flex;
  gap: 16px;
  padding: 0 24px 12px;
  font-size: 12px;
  font-weight: 700;
}
figcaption span::before {
  content: '';
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 50%;
  background: currentcolor;
}
dl {
  display: grid;
  grid-template-columns: 3fr 2fr;
  gap: 12px;
  padding: 20px 24px;
}
dt {
  font-size: 12px;
  font-weight: 700;
  text-transform: uppercase;
}
dd {
  font-size: 22px;
  font-weight: 800;
}
.coordinates {
  grid-column: 1 / -1;
}
.coordinates dd {
  user-select: all;
}
a,
button {
  display: block;
  width: calc(100% - 48px);
  margin: 0 24px 24px;
  padding: 17px;
  border: 0;
  border-radius: 28px;
  background: var(--accent);
  color: white;
  font: inherit;
  font-size: 16px;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
button {
  margin-bottom: 8px;
  background: var(--map);
}
a:active,
button:active {
  opacity: 0.7;
}

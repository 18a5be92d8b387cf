/** The app's colours, type and shapes, for the simulator's pages. */
export const STYLES = `
:root { color-scheme: light dark; --canvas: #F5F5F7; --surface: #FFF; --ink: #1D1D1F; --ink-soft: #6E6E73;
  --action: #0071E3; --action-ink: #0066CC; --action-tint: #E8F2FE; --rule: #E5E5EA; --outline: #D2D2D7;
  --incoming: #F0F0F5; --good: #1B7A36; --caution: #9A5200; --danger: #C9251B; }
@media (prefers-color-scheme: dark) {
  :root { --canvas: #0B0B0D; --surface: #151518; --ink: #F5F5F7; --ink-soft: #C7C7CC; --action-ink: #4DA3FF;
    --action-tint: #10243A; --rule: #2C2C2E; --outline: #3A3A3C; --incoming: #1C1C1E; --good: #34C759;
    --caution: #FF9500; --danger: #FF3B30; }
}
* { box-sizing: border-box; margin: 0; min-width: 0; }
body { background: var(--canvas); color: var(--ink); font: 15px/1.4 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
header { background: var(--surface); border-bottom: 1px solid var(--rule); padding: 16px max(16px, 50% - 524px); }
h1 { font-size: 24px; } h2 { font-size: 17px; } h3, small { font-size: 13px; }
header p, small { color: var(--ink-soft); }
main { display: grid; gap: 16px; align-items: start; max-width: 1080px; margin: auto; padding: 16px; }
main.narrow { max-width: 480px; }
@media (min-width: 900px) {
  main:not(.narrow) { grid-template-columns: 1fr 1fr; }
  #feed { grid-column: 2; grid-row: 1 / span 4; }
}
.card, .stack { display: grid; gap: 12px; }
.card { background: var(--surface); border-radius: 16px; padding: 16px; }
.row, .chips { display: flex; gap: 8px; align-items: center; }
.chips { flex-wrap: wrap; }
.row > button { flex: 1; align-self: stretch; }
.grow { flex: 1; }
label, legend { font-size: 13px; font-weight: 600; padding: 0; }
fieldset { border: 0; padding: 0; }
button, .chip, input[type=text], textarea { font: inherit; color: inherit; min-height: 44px; padding: 10px 12px;
  border: 1px solid var(--outline); border-radius: 12px; background: var(--surface); }
input[type=text], textarea { display: block; width: 100%; margin-top: 4px; font-size: 16px; font-weight: 400; resize: vertical; }
button { font-weight: 600; cursor: pointer; }
button:active, .chip:active { opacity: .6; }
:focus-visible, .post input:focus-visible + img { outline: 2px solid var(--action-ink); outline-offset: 2px; }
.filled, .chip[aria-current=true] { background: var(--action); border-color: var(--action); color: #FFF; }
.chip { border-color: transparent; background: var(--action-tint); color: var(--action-ink); font-weight: 500; text-decoration: none; }
.posts { display: grid; grid-template-columns: repeat(6, 1fr); gap: 8px; margin-top: 8px; }
.post { position: relative; cursor: pointer; }
.post input { position: absolute; opacity: 0; }
.post img { display: block; width: 100%; border-radius: 12px; }
.post input:checked + img { box-shadow: 0 0 0 2px var(--surface), 0 0 0 4px var(--action); }
.avatar { width: 44px; height: 44px; border-radius: 38%; flex: none; }
.choice { gap: 12px; min-height: 52px; font-size: 15px; cursor: pointer; }
.choice input { width: 22px; height: 22px; accent-color: var(--action); }
small { display: block; font-weight: 400; }
.high { color: var(--good); } .middling { color: var(--caution); } .low, [role=alert] { color: var(--danger); }
.bubble { justify-self: start; max-width: 80%; padding: 8px 12px; border-radius: 16px 16px 16px 6px; background: var(--incoming); }
.bubble.mine { justify-self: end; border-radius: 16px 16px 6px; background: var(--action); color: #FFF; }
.words { white-space: pre-wrap; }
.reply { margin-left: 24px; padding: 8px 12px; border-radius: 12px; background: var(--action-tint); }
.switch { display: flex; gap: 12px; align-items: center; width: 100%; padding: 0; border: 0; text-align: left; }
.switch::after { content: ''; flex: none; width: 51px; height: 31px; border-radius: 16px;
  background: radial-gradient(circle at 15.5px, #FFF 13px, transparent 14px) var(--outline); }
.switch[aria-checked=true]::after { background: radial-gradient(circle at 35.5px, #FFF 13px, transparent 14px) #34C759; }
`;

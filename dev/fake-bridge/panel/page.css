:root {
    color-scheme: dark;
    accent-color: #ffb95c;
    background: #15120e;
    color: #ede1d4;
    font:
        15px/1.4 system-ui,
        sans-serif;
}
body {
    max-width: 1080px;
    margin: 0 auto;
    padding: 32px 20px;
}
h1,
h2,
p {
    margin: 0;
    overflow-wrap: anywhere;
}
h1 {
    font-size: 28px;
    font-weight: 500;
}
h2 {
    font-size: 16px;
    font-weight: 500;
}
p {
    color: #b9ab9a;
    font-size: 13px;
}
header,
form {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px 24px;
}
header div {
    flex: 1 1 260px;
}
form {
    margin: 24px 0;
    padding: 6px 20px;
    border-radius: 16px;
    background: #221d17;
}
label {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 44px;
}
select {
    padding: 6px;
    border-radius: 8px;
    font: inherit;
}
button {
    padding: 12px 24px;
    border: 0;
    border-radius: 24px;
    background: #ffb95c;
    color: #2a1700;
    font: inherit;
    font-weight: 600;
    cursor: pointer;
}
button:active {
    background: #d9973d;
}
#pairing {
    color: #ffb95c;
}
ul {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(160px, 1fr));
    gap: 12px;
    padding: 0;
    list-style: none;
}
li {
    overflow: hidden;
    padding: 36px 10px 18px;
    border-radius: 16px;
    background: #221d17;
    text-align: center;
}
.bulb {
    width: 56px;
    height: 56px;
    margin: 0 auto 28px;
    border-radius: 50%;
    background: #3a332b;
}
.lit .bulb {
    background: var(--glow);
    box-shadow: 0 0 40px calc(var(--level) * 12px) var(--glow);
    opacity: calc(0.35 + var(--level) * 0.65);
}
#accessories div {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
    margin-bottom: 12px;
    padding: 12px 20px;
    border-radius: 16px;
    background: #221d17;
}
#accessories h2 {
    flex: 1 1 160px;
}
#accessories button {
    padding: 10px 16px;
    background: #3a332b;
    color: inherit;
}
#accessories button:active {
    background: #5a4d3e;
}

.workbench {
  display: flex;
  width: 100%;
  font: 13px system-ui, sans-serif;
  background: color-mix(in srgb, Canvas, CanvasText 8%);
}

.workbench aside {
  display: flex;
  flex: 0 0 270px;
  flex-direction: column;
  gap: 8px;
  padding: 16px;
  overflow-y: auto;
  background: Canvas;
}

.workbench h1 {
  margin: 0 0 4px;
  font-size: 16px;
}

.workbench h2 {
  margin: 8px 0 4px;
  font-size: 11px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.workbench label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

.workbench select {
  width: 168px;
  padding: 4px;
}

.workbench button {
  padding: 6px;
}

.workbench button.main {
  padding: 10px;
  border: 0;
  border-radius: 6px;
  color: #fff;
  font-weight: 600;
  background: #0a6db0;
  cursor: pointer;
}

.workbench code {
  display: block;
  line-height: 1.5;
  user-select: all;
}

.workbench main {
  display: flex;
  flex: 1;
  padding: 16px;
  overflow: auto;
}

.workbench iframe {
  flex: none;
  max-height: 100%;
  margin: auto;
  border: 0;
  border-radius: 12px;
  box-shadow: 0 0 0 1px GrayText;
}

.notification-banner {
  position: fixed;
  top: 8px;
  right: 8px;
  z-index: 10000;
  display: grid;
  width: min(374px, 100vw - 16px);
  min-height: 64px;
  padding: 12px 16px 12px 64px;
  border: 0;
  border-radius: 20px;
  background: #fff url('/favicon.svg') 14px center / 38px no-repeat;
  box-shadow: 0 8px 28px rgb(0 0 0 / 35%);
  color: #0f1923;
  font: inherit;
  font-size: 14px;
  line-height: 20px;
  text-align: left;
  cursor: pointer;
}

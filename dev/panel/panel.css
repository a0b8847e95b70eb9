body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  box-sizing: border-box;
  min-height: 100vh;
  margin: 0;
  padding: 16px;
  background: #f0e8e0;
  color: #24150c;
  font: 14px/20px Inter-Regular, sans-serif;
}
#phone {
  width: 390px;
  height: clamp(568px, 100vh - 48px, 844px);
  border: 6px solid #24150c;
  border-radius: 48px;
  background: #fff;
}
#phone[data-orientation='landscape'] {
  width: 844px;
  height: 390px;
}
#panel {
  display: grid;
  gap: 12px;
  width: 380px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}
section {
  padding: 16px;
  border-radius: 20px;
  background: #fff;
  overflow-wrap: anywhere;
}
h2 {
  margin: 0 0 4px;
  font: 16px/22px Inter-Bold;
}
p {
  margin: 4px 0;
  color: #6b5e55;
}
label,
a {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 0;
}
a,
.code {
  color: #a84300;
  font-family: Inter-SemiBold;
}
code {
  font-family: inherit;
  font-variant-numeric: tabular-nums;
  user-select: all;
}
input {
  accent-color: #ff8a3c;
}
input[placeholder],
select {
  box-sizing: border-box;
  width: 100%;
  margin-top: 8px;
  padding: 10px 12px;
  border: 1px solid #968a80;
  border-radius: 12px;
  font: inherit;
}
button {
  margin: 4px 6px 2px 0;
  padding: 6px 12px;
  border: 0;
  border-radius: 999px;
  background: #fff3ea;
  color: #a84300;
  font: 13px/20px Inter-SemiBold;
  cursor: pointer;
}
.login {
  display: grid;
  grid-template-columns: 1fr 120px 60px;
  padding: 5px 0;
  border-top: 1px solid #efe8de;
}

.login.operator {
  grid-template-columns: 1fr 190px 60px;
}

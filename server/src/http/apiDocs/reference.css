body {
  margin: 0;
  font-family: system-ui, sans-serif;
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 64px;
  padding: 0 max(20px, calc(50% - 530px));
  background: #b91c1c;
  color: #fff;
}

.banner img {
  border-radius: 9px;
  outline: 2px solid #fff;
}

.banner strong {
  font-size: 20px;
}

.banner a {
  margin-left: auto;
  color: inherit;
}

.swagger-ui .wrapper {
  max-width: 1100px;
}

.swagger-ui .info {
  margin: 32px 0;
}

.swagger-ui .info .renderedMarkdown {
  max-width: 800px;
  line-height: 1.5;
}

.swagger-ui .info h3 {
  margin-top: 24px;
}

.swagger-ui .info .renderedMarkdown code {
  padding: 1px 5px;
  color: #991b1b;
  font-size: 13px;
}

.swagger-ui .info table th,
.swagger-ui .info table tbody tr td {
  padding: 4px 0;
}

/* There is one server, so its menu offers no choice. */
.swagger-ui .schemes-server-container {
  visibility: hidden;
}

.swagger-ui .scheme-container {
  position: sticky;
  top: 0;
  z-index: 1;
  padding: 8px 0;
}

.swagger-ui .btn.authorize {
  border-color: #b91c1c;
  color: #b91c1c;
}

.swagger-ui .btn.authorize svg path {
  fill: currentcolor;
}

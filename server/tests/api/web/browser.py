"""A browser without scripts: it keeps cookies, follows redirects and submits forms."""

from selectolax.lexbor import LexborHTMLParser


class Browser:
    def __init__(self, app, public_url, remote_address="192.0.2.1"):
        self.client = app.test_client()
        self.client.environ_base["REMOTE_ADDR"] = remote_address
        self.public_url = public_url

    def send_request(self, url, **options):
        path = url.removeprefix(self.public_url)
        self.response = self.client.open(path, base_url=self.public_url, **options)
        self.document = LexborHTMLParser(self.response.text)
        return self

    def open_page(self, url):
        return self.send_request(url, follow_redirects=True)

    def submit_form(self, **fields):
        hidden_fields = {
            node.attributes["name"]: node.attributes["value"]
            for node in self.document.css("form input[type=hidden]")
        }
        url = self.document.css_first("form").attributes.get("action") or self.response.request.url
        return self.send_request(
            url, method="POST", data=hidden_fields | fields, follow_redirects=True
        )

    def get_text(self, selector):
        return self.document.css_first(selector).text().strip()

    def get_attribute(self, selector, name):
        return self.document.css_first(selector).attributes.get(name)

    @property
    def status_and_heading(self):
        return self.response.status_code, self.get_text("h1")

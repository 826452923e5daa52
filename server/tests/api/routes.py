"""A route of the API, with a valid request for it and the rules that apply to it."""

import json
from dataclasses import dataclass, field
from string import Template

from kindpatch.main import create_api

OPENAPI_DOCUMENT = create_api().openapi()


@dataclass(frozen=True)
class Route:
    """`$name` in `body`, `query` or `path_values` is replaced by that value of the scenario.

    A path parameter that `path_values` omits takes the scenario's value of the same name.
    """

    label: str
    allowed_actors: tuple[str, ...]
    body: dict | None = None
    query: dict = field(default_factory=dict)
    path_values: dict = field(default_factory=dict)
    form: dict | None = None
    file: tuple[str, bytes] | None = None
    works_when_archived: bool = False

    def __str__(self):
        return self.label

    @property
    def method(self):
        return self.label.split()[0]

    @property
    def path(self):
        return self.label.split()[1]

    @property
    def is_write(self):
        return self.method not in ("GET", "HEAD")

    @property
    def operation(self):
        return OPENAPI_DOCUMENT["paths"][self.path][self.method.lower()]

    @property
    def success_status(self):
        return int(min(self.operation["responses"]))

    def list_parameters(self, location):
        parameters = self.operation.get("parameters", [])
        return [parameter["name"] for parameter in parameters if parameter["in"] == location]

    def get_path_values(self, scenario):
        return scenario.values | substitute_values(self.path_values, scenario)

    async def send_request(self, scenario, actor_name, **overrides):
        arguments = {
            "url": self.path.format_map(self.get_path_values(scenario)),
            "params": substitute_values(self.query, scenario),
            "json": substitute_values(self.body, scenario),
            "data": substitute_values(self.form, scenario),
            "files": self.file and {"file": self.file},
        }
        client = scenario.create_client(actor_name)
        return await client.request(self.method, **(arguments | overrides))


def substitute_values(template, scenario):
    return json.loads(Template(json.dumps(template)).substitute(scenario.values))

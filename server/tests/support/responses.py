def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_rules(response):
    return {failure["field"]: failure["rule"] for failure in response.json()["details"]["fields"]}

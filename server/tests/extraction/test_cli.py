import json

from letter_calendar.extraction.cli import main
from tests.extraction.emails import create_message

OPTIONS = ["--received-at", "2027-01-11T09:00:00Z", "--timezone", "Europe/London"]


def test_prints_the_events_of_a_file_as_json(tmp_path, capsys):
    path = tmp_path / "quiz.eml"
    path.write_bytes(create_message("The quiz is on 4 June at 7pm in the Town Hall.").as_bytes())

    main([*OPTIONS, str(path)])

    (event,) = json.loads(capsys.readouterr().out)["events"]
    assert (event["title"], event["start"], event["allDay"]) == (
        "Quiz",
        "2027-06-04T19:00:00+01:00",
        False,
    )


def test_missing_file_gives_an_error_line(tmp_path, capsys):
    main([*OPTIONS, str(tmp_path / "missing.eml")])

    result = json.loads(capsys.readouterr().out)
    assert result["events"] == []
    assert "missing.eml" in result["error"]
